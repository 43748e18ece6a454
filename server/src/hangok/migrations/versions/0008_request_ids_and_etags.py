"""Give each sign-in request a code of its own, and each backup an entity tag."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    with op.batch_alter_table("verification_codes") as table:
        table.add_column(sa.Column("request_id", sa.String, nullable=False, server_default=""))
        table.drop_constraint("pk_verification_codes", type_="primary")
        table.create_primary_key("pk_verification_codes", ["email", "request_id"])
    op.add_column(
        "backups", sa.Column("etag", sa.String, nullable=False, server_default='"initial"')
    )


def downgrade() -> None:
    op.drop_column("backups", "etag")
    op.execute("DELETE FROM verification_codes WHERE request_id <> ''")
    with op.batch_alter_table("verification_codes") as table:
        table.drop_constraint("pk_verification_codes", type_="primary")
        table.create_primary_key("pk_verification_codes", ["email"])
        table.drop_column("request_id")
