"""`python -m hangok.openapi` prints the OpenAPI document."""

import json
import secrets
import sys

from pydantic import SecretStr

from hangok.app import create_app
from hangok.services import create_production_services
from hangok.settings import Settings


def render_openapi_document() -> str:
    # `model_construct` applies the defaults without reading the environment.
    settings = Settings.model_construct(jwt_secret=SecretStr(secrets.token_hex()))
    app = create_app(settings, create_production_services(settings))
    return json.dumps(app.openapi(), indent=2) + "\n"


if __name__ == "__main__":
    sys.stdout.write(render_openapi_document())
