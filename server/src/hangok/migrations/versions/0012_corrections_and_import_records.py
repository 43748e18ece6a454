"""Add the operator's corrections, and the records from which imports are reverted."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"


def upgrade() -> None:
    op.create_table(
        "corrections",
        sa.Column("action", sa.String, primary_key=True),
        sa.Column("subject", sa.String, primary_key=True),
        sa.Column("value", sa.String, primary_key=True),
    )
    op.create_table(
        "import_records",
        sa.Column("id", sa.Integer, primary_key=True),
        sa.Column("description", sa.String, nullable=False),
        sa.Column("imported_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("undo_data", sa.LargeBinary, nullable=False),
    )


def downgrade() -> None:
    op.drop_table("import_records")
    op.drop_table("corrections")
