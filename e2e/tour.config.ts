import config from './playwright.config';

// The same tests, which now save what they see under screenshots/.
process.env.TOUR = '1';

export default { ...config, use: { ...config.use, deviceScaleFactor: 1 } };
