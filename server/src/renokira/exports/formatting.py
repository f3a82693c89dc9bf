"""Text as the app shows it, independent of the server's locale."""

import re
from datetime import date
from decimal import ROUND_HALF_UP, Decimal

CONTROL_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\x7f-\x9f]")


def remove_control_characters(text: str) -> str:
    """Keep tabs and line feeds."""
    return CONTROL_CHARACTERS.sub("", text)


def round_half_up(value: Decimal, exponent: str = "1") -> Decimal:
    return value.quantize(Decimal(exponent), ROUND_HALF_UP)


def format_money(amount: Decimal) -> str:
    """Return "$1,200" or "$1,200.50"."""
    digits = f"{round_half_up(abs(amount), '0.01'):,}".removesuffix(".00")
    return f"\N{MINUS SIGN}${digits}" if amount < 0 else f"${digits}"


def format_quantity(quantity: Decimal) -> str:
    return f"{round_half_up(quantity, '0.01'):,}".rstrip("0").rstrip(".")


def format_count(count: int, noun: str) -> str:
    return f"{count:,} {noun}" if count == 1 else f"{count:,} {noun}s"


def format_day_and_month(day: date) -> str:
    return f"{day.day} {day:%b}"


def format_date(day: date) -> str:
    return f"{format_day_and_month(day)} {day.year}"
