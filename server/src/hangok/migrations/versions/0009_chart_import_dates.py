"""Record when each chart was imported. The date of an existing chart is unknown."""

import sqlalchemy as sa
from alembic import op

revision = "0009"
down_revision = "0008"


def upgrade() -> None:
    op.add_column("imported_charts", sa.Column("import_date", sa.Date))


def downgrade() -> None:
    op.drop_column("imported_charts", "import_date")
