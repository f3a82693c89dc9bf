#import "theme.typ": *
#import "timeline.typ": timeline-section

#show: report.with("Request for quotation")

#block(fill: accent, radius: 8pt, inset: 14pt, width: 100%)[
  #semibold[Please price each item below, and state:]

  - whether your prices include GST
  - any item that you leave out, and any work that you would add
  - your payment stages and workmanship warranty
  - whether you can meet the timeline

  Quantities are estimated from the floor area. Please measure on site.
]

#blank-fields[Company][Contact name and number][Valid until]

== Scope of work

#item-table(
  _ => [],
  _ => ([], []),
  ("Subtotal", "GST", "Total").map(label => (
    table.cell(colspan: 3, align: right, stroke: none, semibold(label)),
    [],
  )),
  stroke: (x, y) => (bottom: hairline, left: if x > 1 and y > 0 { hairline }),
  inset: (x: 7pt, y: 8pt),
)

#timeline-section(data.timeline)
