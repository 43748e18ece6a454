from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine
from sqlalchemy.schema import CreateSchema, DropSchema


@contextmanager
def create_temporary_schema(postgresql_url: str) -> Iterator[str]:
    """Yield a URL whose `search_path` is only a new schema, which hides all existing tables."""
    schema_name = f"hangok_test_{uuid4().hex}"
    engine = create_engine(postgresql_url, isolation_level="AUTOCOMMIT", poolclass=NullPool)
    schema_url = engine.url.update_query_dict({"options": f"-csearch_path={schema_name}"})
    with engine.connect() as connection:
        connection.execute(CreateSchema(schema_name))
        try:
            yield schema_url.render_as_string(hide_password=False)
        finally:
            connection.execute(DropSchema(schema_name, cascade=True))
