#import "theme.typ": *

#show: report.with("Defect list")

#let statuses = (
  open: (label: "Open", text: rgb("#b45309"), fill: rgb("#fef3c7")),
  fixed: (label: "Fixed", text: rgb("#1e40af"), fill: accent),
  checked: (label: "Checked", text: rgb("#15803d"), fill: rgb("#dcfce7")),
)

#let status-badge(status) = box(
  fill: status.fill, radius: 8pt, inset: (x: 8pt), outset: (y: 4pt),
  text(size: 8pt, weight: "semibold", fill: status.text, status.label),
)

#let photo(name) = block(
  fill: surface, radius: 5pt, clip: true, breakable: false,
  image(name, width: 100%, height: 46mm, fit: "contain", alt: "Defect photo"),
)

#let defect-entry(defect) = layout(size => {
  let entry = grid(
    columns: (10mm, 1fr, 22mm),
    align: (left, left, right),
    text(weight: "bold", fill: primary, str(defect.number)),
    {
      defect.description
      block(above: 8pt, caption(defect.details.join(" · ")))
      if defect.images != () {
        block(above: 9pt, grid(columns: (1fr,) * 3, gutter: 5pt, ..defect.images.map(photo)))
      }
    },
    status-badge(statuses.at(defect.status)),
  )
  // An unbreakable block that is taller than the page would lose its end.
  let is-tall = measure(entry, width: size.width).height > 160mm
  block(breakable: is-tall, width: 100%, inset: (y: 11pt), stroke: (top: hairline), entry)
})

#figure-row(data.figures)

#if data.rooms == () {
  text(fill: muted)[No defects are recorded.]
}

#for room in data.rooms {
  heading(level: 2, room.name)
  for defect in room.defects {
    block(spacing: 0pt, defect-entry(defect))
  }
}

#blank-fields[Homeowner's signature][Contractor's signature][Date]
