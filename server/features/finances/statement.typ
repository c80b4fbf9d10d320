#let data = json(bytes(sys.inputs.data))
#let (en, ar) = (data.words.en, data.words.ar)
#let (teal, tint, rule, ink, muted) = ("#005F73", "#E8F7FA", "#B8E4EE", "#1A2B32", "#5C6B73").map(rgb)
#let arabic(words) = text(lang: "ar", words)
#let both(key) = [#en.at(key) \ #arabic(ar.at(key))]
#let title(column) = text(weight: "bold", fill: white)[#en.columns.at(column) \ #arabic(ar.columns.at(column))]
#let total(key) = (table.cell(colspan: 4, strong(both(key))), strong(data.at(key)))

#set document(title: en.title + " " + data.month)
#set page(
  paper: "a4",
  margin: 18mm,
  numbering: "1 / 1",
  // A loose page still says whose it is.
  header: context if here().page() > 1 { grid(columns: (1fr, auto), gutter: 6mm, data.provider, data.month) },
)
#set text(font: "IBM Plex Sans Arabic", size: 9pt, fill: ink)
// A row that split over two pages would part an amount from its name.
#set table.cell(breakable: false)

#block(stroke: (bottom: 1.5pt + teal), inset: (bottom: 10pt), below: 16pt,
  text(size: 15pt, weight: "bold", fill: teal, grid(columns: (1fr, 1fr), data.clinic.en, align(right, arabic(data.clinic.ar)))))
#text(size: 17pt, weight: "bold", grid(columns: (1fr, auto), en.title, arabic(ar.title)))
#v(2mm)
#text(size: 12pt, grid(columns: (1fr, auto), gutter: 6mm, data.provider, data.month))
#v(2mm)

#let summary(key, amount) = (en.at(key), amount, arabic(ar.at(key)))
#block(fill: tint, inset: 12pt, below: 16pt, grid(
  columns: (1fr, auto, 1fr),
  align: (left, right, right),
  row-gutter: 10pt,
  ..summary("opening", data.opening),
  ..data.totals.map(sum => (en.totals.at(sum.kind), sum.amount, arabic(ar.totals.at(sum.kind)))).flatten(),
  ..summary("closing", data.closing).map(strong),
))

#table(
  columns: (auto, auto, 1fr, auto, auto),
  align: (x, _) => horizon + if x > 2 { right } else { left },
  inset: 7pt,
  stroke: (_, _) => (bottom: 0.5pt + rule),
  fill: (_, y) => if y == 0 { teal },
  table.header(..(0, 1, 2, 5, 6).map(title)),
  ..total("opening"),
  ..data.entries.map(entry => (entry.date, both(entry.event), entry.name, entry.amount, entry.balance)).flatten(),
  ..total("closing"),
)

#text(fill: muted, grid(columns: (1fr, auto), en.note, arabic(ar.note)))
