#import "theme.typ": *
#import "timeline.typ": timeline-section

#show: report.with("Estimate and timeline")

#block(fill: primary, radius: 10pt, inset: 18pt, width: 100%, below: 10pt, {
  set text(fill: white)
  grid(
    columns: (1fr, auto),
    align: (left + bottom, right + bottom),
    row-gutter: 11pt,
    overline(fill: white)[Estimated total],
    overline(fill: white)[Typical range, ±10%],
    text(size: 30pt, weight: "bold", data.total),
    text(size: 13pt, weight: "semibold")[#data.low to #data.high],
  )
})
#figure-row(data.figures)
#caption(list(..data.notes))

== By category

#grid(
  columns: (58mm, 1fr, 28mm),
  align: (left + horizon, left + horizon, right + horizon),
  inset: (y: 5.5pt),
  ..data.categories.map(category => (
    category.name,
    box(width: category.barLength * 100%, height: 6pt, radius: 3pt, fill: primary),
    semibold(category.subtotal),
  )).flatten(),
)

== Itemised estimate

#if data.hasAgeAllowance {
  block(sticky: true, caption[
    Amounts at market rates include an allowance for the property's age, so they are above quantity × rate.
  ])
}

#item-table(
  category => semibold(category.subtotal),
  line => (text(fill: muted, line.rate), line.amount),
  (
    table.cell(colspan: 2, stroke: none, text(size: 11pt, weight: "bold")[Estimated total]),
    table.cell(colspan: 2, stroke: none, text(size: 11pt, weight: "bold", data.total)),
  ),
)

#timeline-section(data.timeline)
