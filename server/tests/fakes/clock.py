from dataclasses import dataclass
from datetime import UTC, datetime, timedelta


@dataclass
class FakeClock:
    now: datetime = datetime(2027, 3, 1, 2, 0, tzinfo=UTC)

    def get_time(self):
        return self.now

    def advance_time(self, **duration):
        self.now += timedelta(**duration)
