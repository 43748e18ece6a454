"""Gives a listing the highest note of another listing of the same arrangement."""

from collections import defaultdict

from hangok.importer.derivation.versions import normalize_version
from hangok.importer.derivation.works import Work

# The original, and its backing tracks. A live recording or a remix may be in another key.
ORIGINAL_KEY_LABELS = {None, "MR", "Inst."}


def list_highest_notes(work: Work) -> list[int | None]:
    """Return a note for each of `work.listings`. Imported notes that disagree are not shared."""
    arrangements = [
        "" if label in ORIGINAL_KEY_LABELS else normalize_version(label or "")
        for label in work.version_labels
    ]
    own_notes = [listing.song.imported_highest_note for listing in work.listings]
    notes_by_arrangement: defaultdict[str, set[int]] = defaultdict(set)
    for arrangement, note in zip(arrangements, own_notes, strict=True):
        if note:
            notes_by_arrangement[arrangement].add(note)
    shared_notes = {
        key: min(notes) for key, notes in notes_by_arrangement.items() if len(notes) == 1
    }
    return [
        note or shared_notes.get(arrangement)
        for arrangement, note in zip(arrangements, own_notes, strict=True)
    ]
