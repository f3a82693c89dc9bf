"""A stand-in that streams the context which a real language model would receive."""

import asyncio
import re
from collections.abc import AsyncGenerator
from decimal import Decimal

from renokira.assistant.prompt import ProjectSummary, Prompt
from renokira.exports.formatting import format_date, format_money

CHUNK_DELAY_SECONDS = 0.015
NOTICE = "No language model is connected, so here is what one would be given."


def format_amount(amount: Decimal | None) -> str:
    return "not set" if amount is None else format_money(amount)


def describe_project(summary: ProjectSummary) -> str:
    figures = {
        "Estimate": format_amount(summary.estimate_total),
        "Budget": format_amount(summary.budget),
        "Forecast": format_amount(summary.forecast),
        "Committed": format_amount(summary.committed_spend),
        "Paid": format_amount(summary.paid_spend),
    }
    if summary.percent_complete is not None:
        figures["Complete"] = f"{summary.percent_complete}%"
    if handover_date := summary.projected_handover_date:
        figures["Handover"] = f"{handover_date:%a} {format_date(handover_date)}"
    if summary.next_tasks:
        figures["Next task"] = summary.next_tasks[0].name
    return "\n".join(f"- {label}: **{value}**" for label, value in figures.items())


class CannedLanguageModel:
    async def stream_reply(self, prompt: Prompt) -> AsyncGenerator[str, None]:
        sections = [NOTICE, describe_project(prompt.summary)]
        for article in prompt.articles[:1]:
            sections += [f"From the guide, **{article.title}**:", article.body]
        for word in re.findall(r"\S+\s*", "\n\n".join(sections)):
            await asyncio.sleep(CHUNK_DELAY_SECONDS)
            yield word
