import typer


def report_progress(message: str) -> None:
    """Print to stderr, so that stdout holds only the import's summary."""
    typer.secho(message, err=True, dim=True)
