import pytest

from timecard.imports.number_formats import format_integer


@pytest.mark.parametrize(
    ("number_format", "expected"),
    [
        ("000000", "004217"),
        ("00", "4217"),
        ("#00000", "04217"),
        ("000000;-000000", "004217"),
        ("[$-409]000000", "004217"),
        ("000000_)", "004217"),
        ('"EMP-"00000', "EMP-04217"),
        ('"E0"0', "E04217"),
        (r"\E000000\A", "E004217A"),
        ("000-000", "004-217"),
        (r"0\-00", "42-17"),
    ],
)
def test_id_format_gives_the_displayed_text(number_format, expected):
    assert format_integer(4217, number_format) == expected


@pytest.mark.parametrize("number_format", ["General", "@", "0.00", '"$"#,##0', "0.00E+00", ""])
def test_other_format_gives_the_digits(number_format):
    assert format_integer(4217, number_format) == "4217"
