import typer
from sqlalchemy.orm import Session

from hangok.ads.campaign_import import import_campaigns
from hangok.ads.reports import list_report_counts
from hangok.cli_support import open_migrated_engine
from hangok.importer.cli import (
    DryRunOption,
    FileArgument,
    RemoveMissingOption,
    open_import_context,
    print_changes,
)


def import_ads_file(
    file_path: FileArgument,
    remove_missing: RemoveMissingOption = False,
    is_dry_run: DryRunOption = False,
) -> None:
    """Add and update ad campaigns. Columns: id, headline, link_url and optional others."""
    with open_import_context(file_path, is_dry_run=is_dry_run) as context:
        changes = import_campaigns(context, file_path, remove_missing=remove_missing)
    print_changes(context, "Campaigns", changes)


def print_ad_reports() -> None:
    """Show how often users reported each ad, and why. The latest report comes first."""
    with open_migrated_engine() as engine, Session(engine) as database:
        report_counts = list_report_counts(database)
    if not report_counts:
        typer.echo("No ad has been reported.")
        return
    typer.echo(f"{'Last report (UTC)':<18} {'Count':>6}  {'Reason':<18} Campaign")
    for row in report_counts:
        campaign = "  ".join(filter(None, [row.campaign_id, row.headline, row.link_url]))
        last_report = f"{row.last_reported_at:%Y-%m-%d %H:%M}"
        typer.echo(f"{last_report:<18} {row.report_count:>6}  {row.reason:<18} {campaign}")
