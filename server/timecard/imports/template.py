from io import BytesIO

from openrsxl import Workbook
from openrsxl.styles import Font
from openrsxl.styles.numbers import FORMAT_TEXT

from timecard.organizations.models import Language

COLUMN_TITLES: dict[Language, list[str]] = {
    "en": ["Name", "Badge ID", "Email", "Payroll ID", "Active (yes/no)"],
    "es": ["Nombre", "Número de gafete", "Correo", "Número de nómina", "Activo (sí/no)"],
}
COLUMN_WIDTH = 26


def build_template(language: Language) -> bytes:
    """Return an XLSX file whose columns have the text format, which keeps leading zeros."""
    workbook = Workbook()
    sheet = workbook.worksheets[0]
    for letter, title in zip("ABCDE", COLUMN_TITLES[language], strict=True):
        sheet[f"{letter}1"] = title
        sheet[f"{letter}1"].font = Font(bold=True)
        sheet.column_dimensions[letter].width = COLUMN_WIDTH
        sheet.column_dimensions[letter].number_format = FORMAT_TEXT
    sheet.freeze_panes = "A2"
    stream = BytesIO()
    workbook.save(stream)
    return stream.getvalue()
