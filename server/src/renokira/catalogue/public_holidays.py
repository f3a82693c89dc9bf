import holidays

from renokira.catalogue.schemas import PublicHoliday

PAST_YEAR_COUNT = 2
FUTURE_YEAR_COUNT = 3


def list_public_holidays(current_year: int) -> list[PublicHoliday]:
    years = range(current_year - PAST_YEAR_COUNT, current_year + FUTURE_YEAR_COUNT + 1)
    names_by_date = holidays.country_holidays("SG", years=years, language="en_SG")
    return [PublicHoliday(date=date, name=name) for date, name in sorted(names_by_date.items())]
