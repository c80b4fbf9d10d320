#let data = json(bytes(sys.inputs.data))
#let (en, ar) = (data.words.en, data.words.ar)
#let arabic(words) = text(lang: "ar", words)
#let both(key) = [#en.at(key) \ #arabic(ar.at(key))]
#let title(column) = strong[#en.columns.at(column) \ #arabic(ar.columns.at(column))]
#let total(key) = (table.cell(colspan: 4, strong(both(key))), strong(data.at(key)))

#set document(title: en.title + " " + data.month)
#set page(paper: "a4", margin: 18mm, numbering: "1 / 1")
#set text(font: "IBM Plex Sans Arabic", size: 9pt)
// A row that split over two pages would part an amount from its name.
#set table.cell(breakable: false)

#text(size: 17pt, weight: "bold", grid(columns: (1fr, auto), en.title, arabic(ar.title)))
#v(2mm)
#text(size: 12pt, grid(columns: (1fr, auto), gutter: 6mm, data.provider, data.month))
#v(4mm)

#table(
  columns: (auto, auto, 1fr, auto, auto),
  align: (x, _) => horizon + if x > 2 { right } else { left },
  inset: 7pt,
  stroke: (_, _) => (bottom: 0.5pt + luma(200)),
  fill: (_, y) => if y == 0 { luma(240) },
  table.header(..(0, 1, 2, 5, 6).map(title)),
  ..total("opening"),
  ..data.entries.map(entry => (entry.date, both(entry.event), entry.name, entry.amount, entry.balance)).flatten(),
  ..total("closing"),
)

#grid(columns: (1fr, auto), en.note, arabic(ar.note))
