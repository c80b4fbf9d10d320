#let rx = json(bytes(sys.inputs.data))
#let (teal, tint, rule, ink, muted, danger) = ("#005F73", "#E8F7FA", "#B8E4EE", "#1A2B32", "#5C6B73", "#B42318").map(rgb)

#set document(title: "Prescription " + rx.serial, author: rx.author)
#set text(font: "IBM Plex Sans Arabic", fallback: false, size: 9.5pt, fill: ink, top-edge: 0.85em, bottom-edge: -0.3em)
#set par(leading: 0.35em, spacing: 0.35em)
#set block(spacing: 0pt)

#let arabic(body) = text(lang: "ar", dir: rtl, body)
#let inline-arabic(body) = box(baseline: 0.3em, arabic(body))
#let both(en, ar) = grid(columns: (1fr, 1fr), column-gutter: 8pt, en, align(right, arabic(ar)))
#let stacked(en, ar) = [#en \ #inline-arabic(ar)]
#let caption(en, ar) = text(size: 8pt, fill: muted)[#en · #inline-arabic(ar)]

// What a person typed, in its own direction. A word too long for its cell may break anywhere.
#let typed(value) = {
  show regex("\S{24,}"): word => word.text.clusters().join(sym.zws)
  set text(dir: if value.direction == "rtl" { rtl } else { ltr })
  block(align(start, value.text))
}

#let band(en, ar) = block(width: 100%, fill: teal, inset: (x: 8pt, y: 4pt), above: 12pt, sticky: true,
  text(fill: white, weight: "bold", both(en, ar)))
#let field(en, ar, value) = [#block(sticky: true, below: 2pt, caption(en, ar)) #align(left, value)]
#let fields(columns, ..cells) = grid(columns: columns, inset: (x: 8pt, y: 5pt), stroke: 0.5pt + rule, ..cells)
#let wide(cell) = grid.cell(colspan: 3, cell)

#set page(
  paper: "a4",
  margin: (x: 16mm, top: 16mm, bottom: 20mm),
  footer: context text(size: 8pt, fill: muted, grid(
    columns: (auto, 1fr, auto),
    align: (left, center, right),
    rx.serial,
    typed(rx.patient.name),
    counter(page).display("1 / 1", both: true),
  )),
  foreground: if rx.void != none {
    rotate(-35deg, text(size: 110pt, weight: "bold", fill: danger.transparentize(78%), stacked("VOID", "ملغاة")))
  },
)

#text(size: 15pt, weight: "bold", fill: teal, both(rx.clinic.en, rx.clinic.ar))
#v(6pt)
#line(length: 100%, stroke: 1.5pt + teal)
#v(10pt)
#align(center)[
  #text(size: 17pt, weight: "bold")[Prescription · #inline-arabic("وصفة طبية")] \
  #text(size: 11pt, fill: muted, rx.serial)
]

#if rx.void != none {
  block(width: 100%, stroke: 1.5pt + danger, inset: 8pt, above: 12pt)[
    #text(size: 12pt, weight: "bold", fill: danger, both("VOID. Do not dispense.", "ملغاة. لا تُصرف."))
    #v(4pt)
    #grid(
      columns: (2fr, 1fr),
      column-gutter: 12pt,
      field("Reason", "السبب", typed(rx.void.reason)), field("Voided", "وقت الإلغاء", rx.void.at),
    )
  ]
}

#band("Patient", "المريض")
#fields(
  (2fr, 1.3fr, 1fr),
  field("Name", "الاسم", strong(typed(rx.patient.name))),
  field("Date of birth", "تاريخ الميلاد", rx.patient.birth_date),
  field("Age in years", "العمر بالسنوات", rx.patient.age),
  wide(field("Allergies", "الحساسية", if rx.patient.allergies.text == "" [
    None recorded · #inline-arabic("لم تُسجَّل حساسية")
  ] else { text(fill: danger, weight: "bold", typed(rx.patient.allergies)) })),
  wide(field("Diagnosis", "التشخيص", typed(rx.diagnosis))),
)

#band("Prescriber", "الطبيب")
#fields(
  (2fr, 1.3fr, 1fr),
  field("Name", "الاسم", strong(typed(rx.prescriber.name))),
  field("Licence", "الترخيص", typed(rx.prescriber.licence)),
  field("Specialty", "التخصص", [Psychiatry · #inline-arabic("الطب النفسي")]),
)

#band("Medicines", "الأدوية")
#let medicine-row(..cells) = grid(columns: (24pt, 2.1fr, 1.2fr, 1.5fr, 1.4fr, 42pt, 50pt), inset: (x: 6pt, y: 5pt), ..cells)
#let titles = (
  ("Medicine", "الدواء"), ("Dose", "الجرعة"), ("Form", "الشكل"),
  ("Frequency", "التكرار"), ("Days", "الأيام"), ("Quantity", "الكمية"),
)
#grid(
  columns: 1fr,
  stroke: 0.5pt + rule,
  grid.header(grid.cell(fill: tint, text(size: 8pt, fill: teal, weight: "bold",
    medicine-row([], ..titles.map(title => stacked(..title)))))),
  // A medicine stays on one page with its instructions.
  ..rx.items.map(item => grid.cell(breakable: false, medicine-row(
    item.number,
    strong(typed(item.name)),
    strong(item.dose.replace("-", "-" + sym.zws)),
    stacked(item.form.en, item.form.ar),
    stacked(item.frequency.en, item.frequency.ar),
    item.days,
    strong(item.quantity),
    // Words are harder to alter on paper than figures.
    [], grid.cell(colspan: 6, inset: (x: 6pt, top: 0pt, bottom: 6pt), both(
      "Quantity: " + item.quantity_in_words.en, "الكمية: " + item.quantity_in_words.ar)),
    ..if item.instructions.text != "" {
      ([], grid.cell(colspan: 6, inset: (x: 6pt, top: 0pt, bottom: 6pt),
        field("Instructions", "التعليمات", typed(item.instructions))))
    },
  ))),
)

#block(width: 100%, fill: tint, inset: 10pt, above: 14pt, breakable: false, grid(
  columns: (1fr, auto),
  column-gutter: 12pt,
  align: horizon,
  stack(
    spacing: 10pt,
    field("Signed electronically by", "وقّعها إلكترونيًا", strong(typed(rx.prescriber.name))),
    field("Signed", "وقت التوقيع", rx.signed_at),
    caption("Scan the code before dispensing", "امسح الرمز قبل الصرف"),
  ),
  image(bytes(rx.qr), format: "svg", width: 32mm),
))
