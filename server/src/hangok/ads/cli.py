import typer
from sqlalchemy.orm import Session

from hangok.ads.reports import list_report_counts
from hangok.cli_support import open_migrated_engine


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
