"""Imports the operator's ad campaigns."""

from datetime import date
from pathlib import Path
from typing import Annotated, Any

from pydantic import BaseModel, BeforeValidator, Field, ValidationInfo, field_validator
from sqlalchemy import delete, insert, select
from sqlalchemy.orm import Session

from hangok.ads.models import StoredCampaign
from hangok.ads.schemas import MAX_CAMPAIGN_ID_LENGTH, Placement
from hangok.catalog.models import CatalogState
from hangok.importer.errors import ImportRefusedError, InvalidCellError
from hangok.importer.pipeline import ImportContext
from hangok.importer.summary import ImportSummary, count_changes, group_changes
from hangok.importer.tables.cells import (
    DateCell,
    format_cell,
    parse_https_url,
    parse_optional_https_url,
    parse_optional_text,
    parse_text,
)
from hangok.importer.tables.table import read_table
from hangok.importer.undo import UndoRecord, push_undo_record
from hangok.importer.writer import increment_import_count
from hangok.schemas import Language

# GET /ads is not paged.
MAX_CAMPAIGN_COUNT = 200

CampaignsById = dict[str, dict[str, Any]]


def parse_optional_keyword(cell: object) -> str | None:
    return parse_text(cell).lower() or None


class CampaignRow(BaseModel):
    id: Annotated[
        str, Field(min_length=1, max_length=MAX_CAMPAIGN_ID_LENGTH), BeforeValidator(parse_text)
    ]
    headline: Annotated[str, Field(min_length=1, max_length=40), BeforeValidator(parse_text)]
    link_url: Annotated[str, BeforeValidator(parse_https_url)]
    body: Annotated[str | None, Field(max_length=120), BeforeValidator(parse_optional_text)] = None
    action_label: Annotated[
        str | None, Field(max_length=15), BeforeValidator(parse_optional_text)
    ] = None
    image_url: Annotated[str | None, BeforeValidator(parse_optional_https_url)] = None
    language: Annotated[Language | None, BeforeValidator(parse_optional_keyword)] = None
    placement: Annotated[Placement | None, BeforeValidator(parse_optional_keyword)] = None
    start_date: DateCell = None
    end_date: DateCell = None

    @field_validator("end_date")
    @classmethod
    def require_ordered_dates(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError(f"expected a date on or after start_date={start_date}")
        return end_date


def import_campaigns(
    context: ImportContext, file_path: Path, *, remove_missing: bool = False
) -> ImportSummary:
    """Add and update campaigns by `id`. A field whose column is absent keeps its stored value."""
    with Session(context.engine) as database:
        state = database.scalars(select(CatalogState)).one()
        stored_campaigns = read_campaigns(database)
    file_campaigns = _read_file(context, file_path, stored_campaigns)
    campaigns = file_campaigns if remove_missing else stored_campaigns | file_campaigns
    _check_campaign_count(len(campaigns))
    if campaigns != stored_campaigns and not context.is_dry_run:
        stored_cells = [
            {column: format_cell(value) for column, value in campaign.items()}
            for campaign in stored_campaigns.values()
        ]
        with Session(context.engine) as database, database.begin():
            increment_import_count(database, state.import_count)
            write_campaigns(database, campaigns)
            record = UndoRecord(campaigns=stored_cells)
            push_undo_record(database, record, context.description, context.current_time)
    groups = group_changes("campaigns", stored_campaigns, campaigns)
    return ImportSummary(count_changes(stored_campaigns, campaigns), groups, state.version)


def read_campaigns(database: Session) -> CampaignsById:
    rows = database.execute(select(StoredCampaign.__table__).order_by(StoredCampaign.id))
    return {row.id: row._asdict() for row in rows}


def write_campaigns(database: Session, campaigns: CampaignsById) -> None:
    database.execute(delete(StoredCampaign))
    if campaigns:
        database.connection().execute(insert(StoredCampaign), list(campaigns.values()))


def parse_campaigns(rows: list[dict[str, str]]) -> CampaignsById:
    return {cells["id"]: CampaignRow.model_validate(cells).model_dump() for cells in rows}


def _read_file(
    context: ImportContext, file_path: Path, stored_campaigns: CampaignsById
) -> CampaignsById:
    campaigns: CampaignsById = {}
    for row_number, row in read_table(file_path, CampaignRow, context.read_options):
        if row.id in campaigns:
            raise InvalidCellError(row_number, "id", row.id, "an earlier row has the same id")
        campaign = stored_campaigns.get(row.id, row.model_dump())
        campaigns[row.id] = campaign | row.model_dump(exclude_unset=True)
        _check_campaign_count(len(campaigns))
    return campaigns


def _check_campaign_count(campaign_count: int) -> None:
    if campaign_count > MAX_CAMPAIGN_COUNT:
        raise ImportRefusedError(
            f"At most {MAX_CAMPAIGN_COUNT} campaigns can be stored. "
            "Import only the current ones, with --remove-missing."
        )
