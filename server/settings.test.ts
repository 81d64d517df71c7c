import {readMapLayers} from './config/mapLayers';
import {readServerSettings} from './settings';

const environment = {
  DATABASE_URL: 'postgres://localhost/roostline',
  TOKEN_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'a@roostline.example',
  MEDIA_DIR: 'media',
};

test.each(Object.keys(environment))('a blank %s is reported by name', name => {
  expect(() => readServerSettings({...environment, [name]: ' '})).toThrow(`${name} is required`);
});

test('a short TOKEN_SECRET is refused', () => {
  expect(() => readServerSettings({...environment, TOKEN_SECRET: 'short'})).toThrow(
    'TOKEN_SECRET: expected at least 32 characters',
  );
});

test('malformed MAP_LAYERS is reported by name', () => {
  expect(() => readMapLayers({MAP_LAYERS: '[{'})).toThrow('MAP_LAYERS: expected a JSON array');
});
