"""The renovation guide: Markdown articles with TOML front matter."""

import tomllib
from functools import cache
from pathlib import Path

from renokira.assistant.schemas import GuideArticle

ARTICLE_DIRECTORY = Path(__file__).parent / "articles"
FRONT_MATTER_DELIMITER = "+++\n"


def read_article(path: Path) -> GuideArticle:
    _, front_matter, body = path.read_text(encoding="utf-8").split(FRONT_MATTER_DELIMITER, 2)
    return GuideArticle(id=path.stem, body=body.strip(), **tomllib.loads(front_matter))


@cache
def read_articles() -> dict[str, GuideArticle]:
    return {path.stem: read_article(path) for path in sorted(ARTICLE_DIRECTORY.glob("*.md"))}
