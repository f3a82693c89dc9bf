// The page and the parts that the documents share. The colours are those of the app's light theme.

#let data = json(bytes(sys.inputs.document))

#let ink = rgb("#0f172a")
#let muted = rgb("#5b6b82")
#let border = rgb("#e2e8f0")
#let surface = rgb("#f1f5f9")
#let primary = rgb("#2563eb")
#let accent = rgb("#dbeafe")
#let critical = rgb("#dc2626")
#let hairline = 0.6pt + border

#let overline(body, fill: muted) = text(
  size: 7.5pt, weight: "semibold", tracking: 0.06em, fill: fill, upper(body),
)
#let caption(body) = text(size: 8pt, fill: muted, body)
#let semibold(body) = text(weight: "semibold", body)

#let report(title, body) = {
  set document(title: title + ": " + data.project.name, author: "RenoKira")
  set text(
    font: ("Noto Sans", "Noto Sans CJK SC"),
    size: 9.5pt, fill: ink, lang: "en", region: "SG", number-width: "tabular",
  )
  set page(
    paper: "a4",
    margin: (x: 18mm, top: 18mm, bottom: 22mm),
    footer: context caption(grid(
      columns: (1fr, auto),
      column-gutter: 8mm,
      [#data.project.name · #title],
      [Page #counter(page).display("1 of 1", both: true)],
    )),
  )
  set table(stroke: (_, _) => (bottom: hairline), inset: (x: 7pt, y: 6.5pt))
  show heading.where(level: 1): set text(size: 22pt, weight: "bold")
  show heading.where(level: 1): set block(above: 11pt)
  show heading.where(level: 1): set par(leading: 0.5em)
  show heading.where(level: 2): set text(size: 13pt, weight: "bold")
  show heading.where(level: 2): set block(above: 22pt, below: 10pt)
  // Typst does not break inside a word, and has no glyph for a control character.
  show regex("[!-~]{24,}"): word => word.text.clusters().join(sym.zws)
  show regex("[\\x01-\\x08\\x0b-\\x1f\\x7f]"): none

  grid(
    columns: (1fr, auto),
    align: horizon,
    text(size: 12pt, weight: "bold")[Reno#text(fill: primary)[Kira]],
    caption(data.project.date),
  )
  block(above: 8pt, below: 24pt, line(length: 100%, stroke: hairline))
  block(below: 10pt, overline(title, fill: primary))
  heading(level: 1, data.project.name)
  block(above: 11pt, below: 18pt, text(fill: muted, data.project.facts.join("  ·  ")))
  body
}

// A bordered row of (label, value) pairs.
#let figure-row(figures) = block(
  stroke: hairline, radius: 8pt, width: 100%, breakable: false, sticky: true, above: 10pt,
  grid(
    columns: (1fr,) * figures.len(),
    inset: (x: 12pt, y: 11pt),
    stroke: (x, _) => if x > 0 { (left: hairline) },
    ..figures.map(((label, value)) => stack(
      spacing: 8pt, overline(label), text(size: 12.5pt, weight: "semibold", value),
    )),
  ),
)

// A table of lines under category rows. The callbacks return the cells after Item and Quantity.
#let item-table(get-category-cell, get-line-cells, total, ..options) = table(
  columns: (1fr, 26mm, 26mm, 28mm),
  align: (left, right, right, right),
  ..options,
  table.header(..("Item", "Quantity", "Rate", "Amount").map(overline)),
  ..data.categories.map(category => (
    table.header(
      level: 2,
      // A repeated subtotal would read as counted twice.
      repeat: false,
      table.cell(colspan: 3, fill: surface, semibold(category.name)),
      table.cell(fill: surface, get-category-cell(category)),
    ),
    if category.lines == () {
      table.cell(colspan: 4, text(fill: muted)[No items listed])
    } else {
      category.lines.map(line => (
        table.cell(breakable: false, line.item),
        text(fill: muted, line.quantity),
        ..get-line-cells(line),
      ))
    },
  )).flatten(),
  table.footer(
    repeat: false,
    table.hline(stroke: 1pt + ink),
    ..total.flatten(),
  ),
)

// Lines to write on, each with its label underneath.
#let blank-fields(..labels) = block(breakable: false, above: 36pt, grid(
  columns: (1fr,) * labels.pos().len(),
  column-gutter: 8mm,
  inset: (top: 6pt),
  stroke: (top: 0.6pt + muted),
  ..labels.pos().map(caption),
))
