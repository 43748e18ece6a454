"""A fake video platform, which the development server reaches through the production adapter."""

import html
import zlib
from pathlib import Path
from string import Template
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, FastAPI, Header, HTTPException, Request, Response
from fastapi.responses import FileResponse, PlainTextResponse, RedirectResponse
from fastapi.staticfiles import StaticFiles

from dev.ports import LOOPBACK_HOST
from dev.video_platform.artwork import render_artwork
from dev.video_platform.records import RECORDS_BY_SLUG, Record

VIDEO_PLATFORM_PATH = "/video-platform"
PROVIDER_TEMPLATE_FILE = Path(__file__).with_name("provider.toml")
STATIC_DIRECTORY = Path(__file__).with_name("static")
API_KEY = "development-key"
IMAGE_WIDTHS = {"thumbnail": 480, "backdrop": 1280}
# The same server as LOOPBACK_HOST, but another origin.
REDIRECT_HOST = "localhost"


def write_provider_file(output_directory: Path, api_port: int) -> Path:
    """Write the provider file for the platform mounted at VIDEO_PLATFORM_PATH on `api_port`."""
    provider_text = Template(PROVIDER_TEMPLATE_FILE.read_text()).substitute(
        platform_url=f"http://{LOOPBACK_HOST}:{api_port}{VIDEO_PLATFORM_PATH}",
        redirect_origin=f"http://{REDIRECT_HOST}:{api_port}",
    )
    provider_file = output_directory / "video-provider.toml"
    provider_file.write_text(provider_text)
    return provider_file


def require_api_key(x_api_key: Annotated[str, Header()] = "") -> None:
    if x_api_key != API_KEY:
        raise HTTPException(403, "X-Api-Key is missing or wrong")


def get_slug(video_id: str) -> str:
    return video_id.partition("-")[0]


def get_record(video_id: str) -> Record:
    if get_slug(video_id) not in RECORDS_BY_SLUG:
        raise HTTPException(404, f"No record has {video_id=}")
    return RECORDS_BY_SLUG[get_slug(video_id)]


def describe_video(video_id: str, subject: str) -> dict[str, object]:
    record = get_record(video_id)
    return {
        "uri": f"/videos/{video_id}",
        "name": f"{html.escape(subject)} {record.title_suffix}",
        "uploader": {"name": record.channel},
        "poster": f"{VIDEO_PLATFORM_PATH}/images/thumbnail/{get_slug(video_id)}.jpg",
    }


api = APIRouter(prefix="/api", dependencies=[Depends(require_api_key)])


@api.get("/search")
def search_records(q: str) -> dict[str, object]:
    subject = q.removesuffix("노래방").strip()
    video_ids = [f"{slug}-{zlib.crc32(q.encode()):08x}" for slug in RECORDS_BY_SLUG]
    return {"results": [describe_video(video_id, subject) for video_id in video_ids]}


@api.get("/videos/{video_id}")
def look_up_record(video_id: str) -> dict[str, object]:
    return describe_video(video_id, subject="아리랑")


video_platform = FastAPI(openapi_url=None)
video_platform.include_router(api)
video_platform.mount("/static", StaticFiles(directory=STATIC_DIRECTORY))


@video_platform.get("/images/{variant}/{slug}.jpg")
def get_image(variant: Literal["thumbnail", "backdrop"], slug: str) -> Response:
    if slug not in RECORDS_BY_SLUG:
        raise HTTPException(404, f"No record has slug={slug!r}")
    return Response(render_artwork(slug, IMAGE_WIDTHS[variant]), media_type="image/jpeg")


@video_platform.get("/embed/{video_id}")
def get_embed_page(video_id: str, request: Request) -> Response:
    match get_record(video_id).embed:
        case "missing":
            raise HTTPException(404, "The video was removed")
        case "blocked":
            return FileResponse(STATIC_DIRECTORY / "blocked.html")
        case "redirect" if request.url.hostname != REDIRECT_HOST:
            return RedirectResponse(request.url.replace(hostname=REDIRECT_HOST))
        case _:
            return FileResponse(STATIC_DIRECTORY / "player.html")


@video_platform.get("/watch/{_video_id}")
def get_watch_page(_video_id: str) -> FileResponse:
    return FileResponse(STATIC_DIRECTORY / "player.html")


@video_platform.get("/results")
def get_search_page(q: str) -> PlainTextResponse:
    return PlainTextResponse(f"Arirang Video: results for {q}")


@video_platform.get("/terms")
def get_terms_page() -> PlainTextResponse:
    return PlainTextResponse("Arirang Video: terms of service")
