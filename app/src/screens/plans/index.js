import { PlanEditor } from './PlanEditor';

export { PatientPlans } from './PatientPlans';

export const planScreens = { PlanEditor };
