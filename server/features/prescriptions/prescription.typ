// Columns are stacks, since a grid lays out each cell twice. Labels and values are separate blocks, since
// Typst reuses the layout of a block that it met in an earlier prescription. It does so only under the same
// set rules, so those that reach the whole page hold nothing from `rx`.
#let rx = json("/data.json")
#let (teal, tint, rule, ink, muted, danger) = ("#005F73", "#E8F7FA", "#B8E4EE", "#1A2B32", "#5C6B73", "#B42318").map(rgb)

#set text(font: "IBM Plex Sans Arabic", fallback: false, size: 9.5pt, fill: ink, top-edge: 0.85em, bottom-edge: -0.3em)
#set par(leading: 0.3em, spacing: 0.3em, linebreaks: "simple")
#set block(spacing: 0pt)

#let bold = text.with(weight: "bold")
#let arabic = text.with(lang: "ar", dir: rtl)
#let pair(en, ar) = [#en · #arabic(ar)]
#let both(en, ar) = stack(dir: ltr, spacing: 2%, block(width: 51%, en), block(width: 47%, align(right, arabic(ar))))
#let caption(words) = block(sticky: true, below: 2pt, text(size: 8pt, fill: muted, words))

// What a person typed, in its own direction.
#let joined(value) = value.pieces.join("\u{200B}", default: "")
#let typed(value) = text(dir: if value.direction == "rtl" { rtl } else { ltr }, joined(value))
#let paragraph(value) = block(width: 100%, align(if value.direction == "rtl" { right } else { left }, typed(value)))

#let band(en, ar) = block(width: 100%, fill: teal, inset: (x: 8pt, y: 4pt), above: 12pt, sticky: true,
  bold(fill: white, both(en, ar)))
#let field(en, ar, value) = caption(pair(en, ar)) + block(value)
#let ruled = block.with(width: 100%, stroke: 0.5pt + rule, inset: (x: 8pt, y: 5pt))
#let fields(..cells) = ruled(breakable: false, stack(dir: ltr, spacing: 2%,
  ..cells.pos().zip((44%, 27%, 25%)).map(((cell, width)) => block(width: width, cell))))

#set page(
  paper: "a4",
  margin: (x: 16mm, top: 16mm, bottom: 20mm),
  footer: context text(size: 8pt, fill: muted, {
    let rx = json("/data.json")
    place(left, rx.serial)
    place(center, block(width: 70%, height: 2.6em, clip: true, typed(rx.patient.name)))
    place(right, counter(page).display("1/1", both: true))
  }),
  foreground: if rx.void != none {
    rotate(-35deg, bold(size: 110pt, fill: danger.transparentize(82%))[VOID \ #arabic("ملغاة")])
  },
)

#[#set document(title: "Prescription " + rx.serial, author: rx.author)]
#block(width: 100%, stroke: (bottom: 1.5pt + teal), inset: (bottom: 6pt), below: 10pt,
  bold(size: 15pt, fill: teal, both(rx.clinic.en, rx.clinic.ar)))
#align(center, {
  block(below: 3pt, bold(size: 17pt, pair("Prescription", "وصفة طبية")))
  block(text(size: 11pt, fill: muted, rx.serial))
})

#if rx.replaces != none {
  block(width: 100%, fill: tint, inset: (x: 8pt, y: 5pt), above: 10pt, bold(both(
    "Replaces " + rx.replaces + ", which is void.",
    "تحل محل الوصفة الملغاة \u{2066}" + rx.replaces + "\u{2069}.",
  )))
}

#if rx.void != none {
  block(width: 100%, stroke: 1.5pt + danger, inset: 8pt, above: 12pt, {
    bold(size: 12pt, fill: danger, both("VOID. Do not dispense.", "ملغاة. لا تُصرف."))
    v(4pt)
    caption(both("Reason", "السبب"))
    paragraph(rx.void.reason)
    v(4pt)
    field("Voided", "وقت الإلغاء", rx.void.at)
  })
}

#band("Patient", "المريض")
#fields(
  field("Name", "الاسم", bold(typed(rx.patient.name))),
  field("Date of birth", "تاريخ الميلاد", rx.patient.birth_date),
  field("Age in years", "العمر بالسنوات", rx.patient.age),
)
#ruled(caption(both("Allergies", "الحساسية")) + if rx.patient.allergies == none {
  both("None recorded", "لم تُسجَّل حساسية")
} else { bold(fill: danger, paragraph(rx.patient.allergies)) })
#ruled(caption(both("Diagnosis", "التشخيص")) + paragraph(rx.diagnosis))

#band("Prescriber", "الطبيب")
#fields(
  field("Name", "الاسم", bold(typed(rx.prescriber.name))),
  field("Licence", "الترخيص", typed(rx.prescriber.licence)),
  field("Specialty", "التخصص", pair("Psychiatry", "الطب النفسي")),
)

#band("Medicines", "الأدوية")
#let row(words, ..style) = if words != none { block(above: 3pt, text(..style, both(words.en, words.ar))) }
#for (index, item) in rx.items.enumerate() {
  // A medicine stays whole, and the last one moves with the signature so that no page holds that alone.
  ruled(
    inset: (left: 28pt, right: 8pt, y: 6pt),
    breakable: item.tall,
    sticky: index == rx.items.len() - 1,
    {
      place(dx: -20pt, text(size: 11pt, fill: muted, str(index + 1)))
      // Isolated, so that an Arabic name does not turn the dose around.
      block(bold(size: 11pt, "\u{2068}" + joined(item.name) + "\u{2069}" + h(0.8em) + item.dose.replace(" ", "\u{A0}")))
      row(item.step, weight: "bold", fill: teal)
      row(item.directions)
      row(item.quantity)
      if item.instructions != none {
        v(4pt)
        caption(both("Instructions", "التعليمات"))
        paragraph(item.instructions)
      }
      row(item.controlled, size: 8.5pt, weight: "bold", fill: danger)
    },
  )
}

#block(width: 100%, fill: tint, inset: 10pt, above: 14pt, breakable: false, stack(
  dir: ltr,
  block(width: 100% - 32mm, inset: (top: 6pt, right: 12pt), {
    field("Signed electronically by", "وقّعها إلكترونيًا", bold(typed(rx.prescriber.name)))
    v(8pt)
    field("Signed", "وقت التوقيع", rx.signed_at)
    v(8pt)
    caption(pair("Scan the code before dispensing", "امسح الرمز قبل الصرف"))
  }),
  image("/qr.svg", width: 32mm),
))
