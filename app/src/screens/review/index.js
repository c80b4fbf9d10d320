import { LicenceQueue } from './LicenceQueue';
import { LicenceReview } from './LicenceReview';

export const reviewScreens = { LicenceQueue, LicenceReview };
