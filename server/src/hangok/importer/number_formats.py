"""Reads the number formats of a worksheet's cells.

Calamine does not report them, and reading a workbook with openpyxl doubles the time of an import.
"""

import posixpath
from pathlib import Path
from xml.etree.ElementTree import Element, ParseError, fromstring, iterparse
from zipfile import ZipFile

STYLES_PATH = "xl/styles.xml"
# Of the formats that ECMA-376 predefines by ID, those from which text can be restored.
BUILT_IN_FORMATS = {"0": "General", "1": "0", "9": "0%", "10": "0.00%", "49": "@"}


def read_number_formats(file_path: Path, sheet_name: str) -> dict[str, str]:
    """Map references such as `C3` to formats, or return no entries if the styles are invalid."""
    try:
        with ZipFile(file_path) as archive:
            style_formats = _read_style_formats(archive)
            style_indexes = _read_style_indexes(archive, _find_sheet_path(archive, sheet_name))
        return {reference: style_formats[index] for reference, index in style_indexes.items()}
    except (LookupError, ParseError, ValueError):
        return {}


def _read_style_formats(archive: ZipFile) -> list[str]:
    """Return the format of each cell style, which is empty for the other built-in formats."""
    if STYLES_PATH not in archive.namelist():
        return ["General"]
    styles = _parse_member(archive, STYLES_PATH)
    formats = BUILT_IN_FORMATS | {
        element.attrib["numFmtId"]: element.attrib["formatCode"]
        for element in styles.iterfind("{*}numFmts/*")
    }
    return [formats.get(style.get("numFmtId", ""), "") for style in styles.iterfind("{*}cellXfs/*")]


def _find_sheet_path(archive: ZipFile, sheet_name: str) -> str:
    [relationship_id] = (
        value
        for sheet in _parse_member(archive, "xl/workbook.xml").iterfind("{*}sheets/*")
        for attribute, value in sheet.items()
        if sheet.get("name") == sheet_name and attribute.endswith("}id")
    )
    relationships = _parse_member(archive, "xl/_rels/workbook.xml.rels")
    targets = {element.attrib["Id"]: element.attrib["Target"] for element in relationships}
    return posixpath.join("/xl", targets[relationship_id]).removeprefix("/")


def _read_style_indexes(archive: ZipFile, sheet_path: str) -> dict[str, int]:
    """Return the style index of each numeric cell."""
    style_indexes = {}
    with archive.open(sheet_path) as sheet_file:
        for _, element in iterparse(sheet_file):  # noqa: S314
            if element.tag.endswith("}c") and element.get("t", "n") == "n":
                style_indexes[element.attrib["r"]] = int(element.get("s", 0))
            element.clear()
    return style_indexes


def _parse_member(archive: ZipFile, member_path: str) -> Element:
    # ElementTree resolves no external entities, and Expat limits the expansion of internal ones.
    return fromstring(archive.read(member_path))  # noqa: S314
