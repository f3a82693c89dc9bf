from datetime import date, datetime, timedelta, timezone

SINGAPORE_TIME = timezone(timedelta(hours=8))


def get_singapore_date(instant: datetime) -> date:
    return instant.astimezone(SINGAPORE_TIME).date()
