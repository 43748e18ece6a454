"""A fake video platform, which the development server reaches through the production adapter."""

import html
import zlib
from pathlib import Path
from string import Template
from typing import Annotated, Literal

from fastapi import FastAPI, Header, HTTPException, Response
from fastapi.responses import FileResponse
from fastapi.staticfiles import StaticFiles

from dev.ports import LOOPBACK_HOST
from dev.video_platform.artwork import render_artwork
from dev.video_platform.records import RECORDS_BY_SLUG

VIDEO_PLATFORM_PATH = "/video-platform"
PROVIDER_TEMPLATE_FILE = Path(__file__).with_name("provider.toml")
STATIC_DIRECTORY = Path(__file__).with_name("static")
API_KEY = "development-key"
IMAGE_WIDTHS = {"thumbnail": 480, "backdrop": 1280}

video_platform = FastAPI(openapi_url=None)
video_platform.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))


def write_provider_file(output_directory: Path, api_port: int) -> Path:
    """Write the provider file for the platform mounted at VIDEO_PLATFORM_PATH on `api_port`."""
    template = Template(PROVIDER_TEMPLATE_FILE.read_text())
    provider_file = output_directory / "video-provider.toml"
    platform_url = f"http://{LOOPBACK_HOST}:{api_port}{VIDEO_PLATFORM_PATH}"
    provider_file.write_text(template.substitute(platform_url=platform_url))
    return provider_file


@video_platform.get("/api/search")
def search_records(q: str, x_api_key: Annotated[str, Header()] = "") -> dict[str, object]:
    if x_api_key != API_KEY:
        raise HTTPException(403, "X-Api-Key is missing or wrong")
    subject = html.escape(q.removesuffix("노래방").strip())
    results = [
        {
            "id": f"{slug}-{zlib.crc32(q.encode()):08x}",
            "name": f"{subject} {record.title_suffix}",
            "uploader": {"name": record.channel},
            "poster": f"{VIDEO_PLATFORM_PATH}/images/thumbnail/{slug}.jpg",
        }
        for slug, record in RECORDS_BY_SLUG.items()
    ]
    return {"results": results}


@video_platform.get("/images/{variant}/{slug}.jpg")
def get_image(variant: Literal["thumbnail", "backdrop"], slug: str) -> Response:
    if slug not in RECORDS_BY_SLUG:
        raise HTTPException(404, f"No record has slug={slug!r}")
    return Response(render_artwork(slug, IMAGE_WIDTHS[variant]), media_type="image/jpeg")


@video_platform.get("/embed/{video_id}")
def get_embed_page(video_id: str) -> FileResponse:
    record = RECORDS_BY_SLUG.get(video_id.partition("-")[0])
    is_embeddable = record is not None and record.is_embeddable
    return FileResponse(STATIC_DIRECTORY / ("player.html" if is_embeddable else "blocked.html"))


@video_platform.get("/watch/{_video_id}")
def get_watch_page(_video_id: str) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / "player.html")
