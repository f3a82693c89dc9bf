#import "theme.typ": *

#let done = rgb("#94a3b8")
#let bar(fill, width) = box(width: width, height: 9pt, radius: 2.5pt, fill: fill)
#let diamond = rotate(45deg, box(width: 8pt, height: 8pt, fill: ink, stroke: 1pt + white))

#let draw-task(task) = {
  let fill = if task.isDone { done } else if task.isCritical { critical } else { primary }
  if task.hasBar {
    place(horizon, dx: task.start * 100%, bar(fill, (task.end - task.start) * 100%))
  }
  if task.isMilestone {
    place(horizon, dx: task.end * 100% - 5pt, diamond)
  }
}

#let describe-task(task) = {
  let marks = if task.isDone { " · Done" } else if task.isCritical { " · Critical" }
  stack(spacing: 4pt, text(size: 8.5pt, task.name), text(size: 7pt, fill: muted, task.dates + marks))
}

#let timeline-section(timeline) = if timeline != none {
  pagebreak(weak: true)
  heading(level: 2)[Timeline]
  figure-row((
    ("Start", timeline.start),
    ("Handover", timeline.handover),
    ("Duration", timeline.duration),
    ..if timeline.projectedHandover != none { (("At current pace", timeline.projectedHandover),) },
  ))

  // Each interval between two ticks is a column, so that the table draws the grid lines.
  let edges = timeline.ticks.map(tick => tick.position) + (1,)
  let widths = edges.windows(2).map(((start, end)) => (end - start) * 1fr)
  table(
    columns: (58mm, ..widths),
    // A plan of every work category fits on one page.
    inset: (x, _) => (right: if x == 0 { 8pt } else { 0pt }, left: 0pt, y: 4.2pt),
    stroke: (x, _) => (bottom: hairline, left: if x > 0 { hairline }),
    align: horizon,
    table.header(
      overline[Task],
      ..timeline.ticks.map(tick => place(
        horizon, dx: 3pt, box(width: 14mm, text(size: 7pt, fill: muted, tick.label)),
      )),
    ),
    ..timeline.tasks.map(task => (
      table.cell(breakable: false, describe-task(task)),
      // The bar is drawn from the first column across all of them.
      place(horizon, box(width: 116mm, height: 9pt, draw-task(task))),
      ..([],) * (widths.len() - 1),
    )).flatten(),
  )

  grid(
    columns: 8,
    align: horizon,
    column-gutter: (5pt, 14pt) * 4,
    bar(critical, 14pt), caption[Critical path],
    bar(primary, 14pt), caption[Has slack],
    bar(done, 14pt), caption[Done],
    diamond, caption[Milestone],
  )
  caption[Durations are in working days. A delay on the critical path moves Handover.]
  if timeline.addedDays != none {
    caption[ Handover includes #timeline.addedDays from approved change orders.]
  }
}
