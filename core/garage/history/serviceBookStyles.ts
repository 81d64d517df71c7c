/** Dark text on white, so that the book prints well with or without backgrounds. */
export const SERVICE_BOOK_STYLES = `
@page { margin: 16mm; }
* { box-sizing: border-box; }
body { max-width: 820px; margin: 0 auto; padding: 28px 20px; color: #111827; background: #fff;
  font: 14px/1.5 Poppins, system-ui, sans-serif; overflow-wrap: anywhere; }
header { padding-bottom: 16px; border-bottom: 6px solid #fed428; }
h1 { margin: 0; color: #081041; font-size: 30px; line-height: 1.2; }
h2 { margin: 28px 0 4px; color: #081041; font-size: 18px; break-after: avoid; }
p { margin: 0; }
dl { display: grid; grid-template-columns: repeat(auto-fit, minmax(140px, 1fr)); gap: 10px; margin: 20px 0 0; }
dl div { padding: 10px 14px; border: 1px solid #d5d7e5; border-radius: 10px; }
dd { margin: 0; color: #081041; font-size: 18px; font-weight: 700; }
dt, th, .kicker { color: #51557a; font-size: 11px; font-weight: 600; letter-spacing: .08em; text-transform: uppercase; }
table { width: 100%; border-collapse: collapse; }
th, td { padding: 8px 12px 8px 0; border-bottom: 1px solid #d5d7e5; text-align: left; vertical-align: top; }
th { border-bottom: 2px solid #081041; white-space: nowrap; }
tr { break-inside: avoid; }
.figure { white-space: nowrap; font-variant-numeric: tabular-nums; }
.detail { color: #51557a; white-space: pre-line; }
footer { margin-top: 24px; color: #51557a; font-size: 12px; }
@media screen and (max-width: 480px) { table { font-size: 12px; } th, td { padding-right: 8px; } }
@media print { body { padding: 0; } }
`;
