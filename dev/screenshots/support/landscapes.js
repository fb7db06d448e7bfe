const PALETTES = [
    { sky: ['#2B3A67', '#E8927C'], sun: '#FFE3B3', hills: ['#7A5578', '#4B3A62', '#232043'] },
    { sky: ['#5FB4E5', '#E4F4F4'], sun: '#FFFFFF', hills: ['#8FC0A9', '#4F9272', '#28594A'] },
    { sky: ['#F2A65A', '#FBE8C4'], sun: '#FFF8E7', hills: ['#D9824F', '#A8552F', '#6B3220'] },
    { sky: ['#0B1633', '#35557F'], sun: '#E9EFF8', hills: ['#2A4468', '#1A2D4B', '#0C182E'] },
];

/** Draws a landscape on a canvas in the device's page, and returns it as a JPEG file for `pickFiles`. */
export async function drawLandscape({ page }, { index, width = 1200, height = 800 }) {
    const dataUrl = await page.evaluate(
        options => {
            const canvas = Object.assign(document.createElement('canvas'), options.size);
            const context = canvas.getContext('2d');
            const sky = context.createLinearGradient(0, 0, 0, canvas.height * 0.7);
            options.sky.forEach((color, stop) => sky.addColorStop(stop, color));
            context.fillStyle = sky;
            context.fillRect(0, 0, canvas.width, canvas.height);
            context.fillStyle = options.sun;
            context.arc(canvas.width * (0.7 - options.index * 0.08), canvas.height * 0.38, canvas.width / 14, 0, 7);
            context.fill();
            options.hills.forEach((color, layer) => {
                context.beginPath();
                for (let x = 0; x <= 1.001; x += 0.005) {
                    const wave = Math.sin(x * 7 + layer * 2 + options.index) + 0.4 * Math.sin(x * 17 + layer);
                    context.lineTo(x * canvas.width, (0.56 + layer * 0.13 + wave * 0.045) * canvas.height);
                }
                context.lineTo(canvas.width, canvas.height);
                context.lineTo(0, canvas.height);
                context.fillStyle = color;
                context.fill();
            });
            return canvas.toDataURL('image/jpeg');
        },
        { ...PALETTES[index % PALETTES.length], index, size: { width, height } },
    );
    return { name: `${index}.jpg`, mimeType: 'image/jpeg', bytes: Buffer.from(dataUrl.split(',')[1], 'base64') };
}
