"""The request body limit, derived from the field limits so that every legal backup fits."""

from hangok.backup import schemas as backup
from hangok.catalog import schemas as catalog
from hangok.videos import schemas as videos

# The longest JSON forms: a surrogate pair such as \ud83c\udfa4, and an escape such as \/.
BYTES_PER_TEXT_CHARACTER = 12
BYTES_PER_URL_CHARACTER = 2
# Covers one object's keys, punctuation, identifiers, numbers and timestamps.
BYTES_PER_OBJECT = 320
# Covers one entry of folderIds and one of folderSortOrders.
BYTES_PER_FOLDER_REFERENCE = 100

MAX_FOLDER_BYTES = BYTES_PER_OBJECT + backup.MAX_FOLDER_NAME_LENGTH * BYTES_PER_TEXT_CHARACTER
MAX_VIDEO_BYTES = (
    BYTES_PER_OBJECT
    + (videos.MAX_TITLE_LENGTH + videos.MAX_CHANNEL_LENGTH) * BYTES_PER_TEXT_CHARACTER
    + videos.MAX_THUMBNAIL_URL_LENGTH * BYTES_PER_URL_CHARACTER
)
MAX_SNAPSHOT_BYTES = (
    BYTES_PER_OBJECT * (1 + catalog.MAX_BRAND_COUNT)
    + 2 * catalog.MAX_TEXT_LENGTH * BYTES_PER_TEXT_CHARACTER
    + catalog.MAX_ARTWORK_URL_LENGTH * BYTES_PER_URL_CHARACTER
)
MAX_FAVORITE_BYTES = (
    BYTES_PER_OBJECT
    + MAX_SNAPSHOT_BYTES
    + backup.MAX_FOLDER_COUNT * BYTES_PER_FOLDER_REFERENCE
    + backup.MAX_SAVED_VIDEO_COUNT * MAX_VIDEO_BYTES
    + backup.MAX_MEMO_LENGTH * BYTES_PER_TEXT_CHARACTER
)
MAX_BACKUP_BYTES = (
    BYTES_PER_OBJECT
    + backup.MAX_FOLDER_COUNT * MAX_FOLDER_BYTES
    + backup.MAX_FAVORITE_COUNT * MAX_FAVORITE_BYTES
)

MAX_BACKUP_BYTES_BY_PATH = {"/backup": MAX_BACKUP_BYTES, "/backup/file": MAX_BACKUP_BYTES}
