import gzip
from collections.abc import Mapping

from fastapi import Request, Response


def build_gzip_response(
    request: Request, gzipped_json: bytes, headers: Mapping[str, str]
) -> Response:
    """Send `gzipped_json` as it is, or decompressed if the client does not accept gzip."""
    all_headers = {**headers, "Content-Type": "application/json", "Vary": "Accept-Encoding"}
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        return Response(gzipped_json, headers=all_headers | {"Content-Encoding": "gzip"})
    return Response(gzip.decompress(gzipped_json), headers=all_headers)
