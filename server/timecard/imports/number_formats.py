"""Applies the spreadsheet number formats that turn an integer into an ID, such as 000000."""

import re
from functools import lru_cache

# A spreadsheet keeps 15 digits of a number and replaces the rest with zeros.
MIN_ROUNDED_NUMBER = 10**15
TOKEN_PATTERN = re.compile(
    r"""
      (?P<zero> ^\#+0 | 0 )
    | (?P<literal> "[^"]*" | \\. | [- ] )
    | (?P<ignored> \[[^]]*] | [_*]. | ;.* )  # A color or locale, padding, or later sections.
    | (?P<unsupported> . )
    """,
    re.VERBOSE,
)


def format_integer(number: int, number_format: str) -> str:
    """Return 004217 for the format 000000 and E-4217 for "E-"0, but 4217 for #,##0.00."""
    if number >= MIN_ROUNDED_NUMBER:
        return f"{number:.5E}"
    literals = split_at_zeros(number_format)
    if len(literals) < 2:
        return str(number)
    prefix, *suffixes = literals
    digits = str(number).zfill(len(suffixes))
    # Digits beyond the format's zeros precede the first zero.
    excess_count = len(digits) - len(suffixes)
    pairs = zip(digits[excess_count:], suffixes, strict=True)
    return prefix + digits[:excess_count] + "".join(digit + suffix for digit, suffix in pairs)


@lru_cache
def split_at_zeros(number_format: str) -> list[str]:
    """Return the literal texts around the format's zeros, or [] for an unsupported format."""
    literals = [""]
    for token in TOKEN_PATTERN.finditer(number_format):
        if token["unsupported"]:
            return []
        if token["zero"]:
            literals.append("")
        elif token["literal"]:
            literals[-1] += token["literal"].strip('"').removeprefix("\\")
    return literals
