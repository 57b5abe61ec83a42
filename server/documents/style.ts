/** Black on white on screen and on paper, in whichever of the reader's typefaces has each script. */
export const STYLE = `
@page { margin: 18mm 16mm; @bottom-right { content: counter(page) ' of ' counter(pages); font: 8pt system-ui, sans-serif; color: #5c5c64 } }
* { box-sizing: border-box }
:root { color-scheme: only light }
body { max-width: 50rem; margin: 0 auto; padding: 1.5rem 1rem 3rem; background: #fff; color: #111114; font: 1rem/1.5 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2, p, dl, dd, ul { margin: 0 }
header { padding-bottom: .75rem; border-bottom: 2px solid }
header p { font-weight: 600 }
h1 { font-size: 2em; line-height: 1.2; letter-spacing: -.02em }
h2 { padding-bottom: .25rem; color: #5c5c64; font-size: .875em; break-after: avoid }
main > *, footer { margin-top: 1.4em }
a { color: #0058d0 }
small, footer, .note { color: #5c5c64; font-size: .8125em }
.note, .legal { margin-top: .4rem }
.legal bdi { white-space: pre-line }
dl > div { display: grid; grid-template-columns: minmax(0, 2fr) minmax(0, 3fr); gap: 1rem; padding: .35em 0; border-top: 1px solid #d1d1d6; break-inside: avoid }
dd { font-weight: 600; font-variant-numeric: tabular-nums }
.sums > div { grid-template-columns: minmax(0, 1fr) auto }
ul { padding-left: 1.2em }
.columns { display: grid; grid-template-columns: repeat(auto-fit, minmax(14rem, 1fr)); gap: 1.4em }
.state { padding: .9em 1.1em; border: 2px solid; border-radius: 12px; break-inside: avoid }
.state strong { display: block; font-size: 1.6em; line-height: 1.25 }
.covered { border-color: #0a6b35; background: #0a6b35; color: #fff; print-color-adjust: exact; -webkit-print-color-adjust: exact }
figure { margin: 0; break-inside: avoid }
figure img { display: block; max-width: 100%; max-height: 26rem }
.plate { display: inline-block; padding: 0 .45em; border: 1.5px solid; border-radius: 5px }
table { width: 100%; border-collapse: collapse; font-size: .875em; font-variant-numeric: tabular-nums }
th, td { padding: .4em .8em .4em 0; border-bottom: 1px solid #d1d1d6; text-align: left; vertical-align: top }
tr { break-inside: avoid }
th, .whole, .amount { white-space: nowrap }
.amount { text-align: right }
.holder th { white-space: normal; font-size: 1.15em }
.totals, .totals > td { break-inside: auto; border: 0 }
.totals section { margin-top: 1.4em; font-size: 1.15em; break-inside: avoid }
.sums dd { font-weight: 400 }
tr > :last-child { padding-right: 0 }
nav { display: flex; flex-wrap: wrap; align-items: center; gap: .5rem 1rem; margin-bottom: 1.5rem }
button { min-height: 44px; padding: 0 1rem; border: 0; border-radius: 12px; background: #0058d0; color: #fff; font: inherit; font-weight: 600; cursor: pointer }
button:active { opacity: .7 }
nav a { padding: 10px 0 }
footer { padding-top: .75rem; border-top: 1px solid #d1d1d6; break-inside: avoid }
@media screen and (max-width: 44rem) {
  tr { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); padding: .4em 0; border-bottom: 1px solid #d1d1d6 }
  th, td, .whole, .amount { padding-block: .1em; border: 0; text-align: left; white-space: normal }
  tr > :nth-child(even) { padding-right: 0; text-align: right }
  tr > :only-child { grid-column: span 2 }
}
@media print {
  body { max-width: none; padding: 0; font-size: 10pt }
  nav { display: none }
}
`;
