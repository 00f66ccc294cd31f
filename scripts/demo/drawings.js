import sharp from 'sharp';

const render = (ground, shapes) =>
    sharp(
        Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="800" viewBox="0 0 120 80">
        <rect width="120" height="80" fill="${ground}"/>${shapes}</svg>`),
    )
        .jpeg({ quality: 85 })
        .toBuffer();

/** A cafe's floor plan, with its pendants in a row at height `y`. */
export function lightingPlan(y) {
    const at = (xs, draw) => xs.map(draw).join('');
    return render(
        '#EAF2FB',
        `<g fill="none" stroke="#0E509E" stroke-width=".5">
            <path d="M46 68H12V12h96v56H58M88 12v18h20" stroke-width="1.2"/><path d="M46 68V56a12 12 0 0 1 12 12"/>
            <rect x="22" y="28" width="56" height="9" fill="#C9DDF4"/>
            ${at([22, 35, 72, 85, 98], (x) => `<rect x="${x - 4}" y="50" width="8" height="8" rx="1"/>`)}
            <g stroke="#D97706"><path d="M29 ${y}h42" stroke-dasharray="1 1"/>
            ${at([29, 43, 57, 71], (x) => `<circle cx="${x}" cy="${y}" r="2.6" fill="#FDE68A"/>`)}</g>
        </g>`,
    );
}

/** Stands in for a photo of a counter against a wall of this colour. */
export const counterPhoto = (wall) =>
    render(
        wall,
        `<rect y="62" width="120" height="18" fill="#8D8478"/><rect x="16" y="44" width="88" height="24" fill="#B07D4B"/>
        <rect x="13" y="41" width="94" height="4" fill="#F3EFE6"/>
        ${[34, 60, 86].map((x) => `<path d="M${x} 0v18" stroke="#333" stroke-width=".5"/><path d="M${x - 6} 25a6 7 0 0 1 12 0z" fill="#E0A93B"/>`).join('')}`,
    );

/** A one-page PDF of these lines, which hold no brackets. */
export function pdfOf(lines) {
    const text = `BT /F1 14 Tf 72 760 Td 24 TL ${lines.map((line) => `(${line}) '`).join(' ')} ET`;
    const objects = [
        '<< /Type /Catalog /Pages 2 0 R >>',
        '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
        '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 595 842] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
        `<< /Length ${text.length} >>\nstream\n${text}\nendstream`,
        '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
    ];
    let pdf = '%PDF-1.4\n';
    let table = 'xref\n0 6\n0000000000 65535 f \n';
    for (const [index, object] of objects.entries()) {
        table += `${String(pdf.length).padStart(10, '0')} 00000 n \n`;
        pdf += `${index + 1} 0 obj\n${object}\nendobj\n`;
    }
    return `${pdf}${table}trailer\n<< /Size 6 /Root 1 0 R >>\nstartxref\n${pdf.length}\n%%EOF\n`;
}
