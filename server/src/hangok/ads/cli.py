from hangok.ads.campaign_import import import_campaigns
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
