"""Finds the guide articles that answer a question, with PostgreSQL full-text search."""

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from renokira.assistant.guide import read_articles
from renokira.assistant.schemas import GuideArticle

MAX_ARTICLE_COUNT = 3
# An article that scores below this is matched only by common words in its body.
MIN_SCORE = 0.4
# The reply cites every returned article, so a weak match beside a strong one is left out.
MIN_FRACTION_OF_BEST_SCORE = 0.5
# An article about another kind of home is returned only for a close match.
OTHER_GROUP_WEIGHT = 0.4
# Common in questions on any subject, but absent from PostgreSQL's own stop word list.
STOP_WORDS = (
    "ask big come get give go good know like look make much need ok one please put really say see "
    "still take thing think three two us use want way would"
)

# The articles are parameters instead of a table, so they always match the deployed code.
# ts_rank ignores how common a word is, so each word's rank is weighted by its BM25 IDF.
RANK_ARTICLES = text("""
    WITH documents AS MATERIALIZED (
        SELECT id, setweight(to_tsvector('english', heading), 'A')
            || setweight(to_tsvector('english', body), 'B') AS vector
        FROM unnest(CAST(:ids AS text[]), CAST(:headings AS text[]), CAST(:bodies AS text[]))
            AS articles (id, heading, body)
    ), words AS MATERIALIZED (
        SELECT plainto_tsquery('simple', lexeme) AS query
        FROM unnest(ts_delete(
            to_tsvector('english', :question),
            tsvector_to_array(to_tsvector('english', :stop_words))
        ))
    ), matches AS (
        SELECT id, ts_rank('{0, 0, 0.55, 1}', vector, query) AS rank,
            count(*) OVER (PARTITION BY query) AS frequency
        FROM documents JOIN words ON vector @@ query
    )
    SELECT id, sum(rank * ln((:article_count + 1) / (frequency + 0.5))) AS score
    FROM matches GROUP BY id ORDER BY id
""")


async def find_articles(
    session: AsyncSession, question: str, property_group: str | None
) -> list[GuideArticle]:
    """Return up to MAX_ARTICLE_COUNT articles, the most relevant first."""
    articles = read_articles()
    parameters = {
        "ids": list(articles),
        "headings": [f"{article.title}, {article.keywords}" for article in articles.values()],
        "bodies": [article.body for article in articles.values()],
        "article_count": len(articles),
        "question": question,
        "stop_words": STOP_WORDS,
    }
    scores: dict[str, float] = {}
    for row in await session.execute(RANK_ARTICLES, parameters):
        is_applicable = articles[row.id].property_group in (None, property_group)
        scores[row.id] = row.score * (1 if is_applicable else OTHER_GROUP_WEIGHT)
    threshold = max(MIN_SCORE, max(scores.values(), default=0) * MIN_FRACTION_OF_BEST_SCORE)
    best_ids = sorted(scores, key=lambda article_id: -scores[article_id])[:MAX_ARTICLE_COUNT]
    return [articles[article_id] for article_id in best_ids if scores[article_id] >= threshold]
