import sharp from 'sharp';

export function getCard(phone, testId, text = '') {
  return phone.page.getByTestId(testId).filter({hasText: text, visible: true});
}

export async function openBike(phone, name = 'KTM 300 EXC') {
  await getCard(phone, 'bike-card', name).getByRole('button').first().click();
}

export async function openPlan(phone, task) {
  await getCard(phone, 'plan-card', task).getByRole('button').first().click();
}

export async function fillBikeForm(phone, overrides = {}) {
  await phone.fillFields({
    Make: 'Yamaha',
    Model: 'YZ250F',
    Year: '2023',
    'Engine size': '250',
    'Starting hours': '12.0',
    'Front tire size': '80/100-21',
    'Rear tire size': '110/90 x 19',
    ...overrides,
  });
  await phone.page.getByRole('radio', {name: 'Motocross'}).click();
  await phone.page.getByRole('radio', {name: '4T'}).click();
}

/** Works on Bike detail, and on a Garage with one bike. */
export async function submitReading(phone, text) {
  await phone.page.getByRole('button', {name: 'Log hours'}).click();
  await phone.getField('Meter reading').fill(text);
  await phone.pressButton('Save reading');
}

export async function pickDate(phone, label, date) {
  await phone.page.getByRole('button', {name: `${label}:`}).click();
  await phone.getField('Date picker').fill(date);
  await phone.pressButton('Done');
}

export function drawPhoto() {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="#9CC7E8"/>
    <path d="M0 420 220 200 400 380 560 260 800 460V600H0Z" fill="#5F7F5A"/>
    <path d="M0 520Q400 400 800 540V600H0Z" fill="#A9825A"/></svg>`;
  return sharp(Buffer.from(svg)).jpeg().toBuffer();
}

export async function addPhoto(phone, buffer) {
  await phone.pressButton('Add photo');
  await phone.pickFile('Choose from library', {name: 'photo.jpg', mimeType: 'image/jpeg', buffer});
}
