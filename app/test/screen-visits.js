// How to reach each screen with the sample clinic's data. `params` takes the signed-in `api`.
// `shows` is text from the server that must appear, so that an empty screen does not pass.
const OMAR = '5a3b1e00-0000-4000-8000-000000000001';

const first = async (api, path, query) => (await api.get(path, query)).items[0];
const omarsPrescription = api => first(api, '/prescriptions', { patient_id: OMAR });

const omarsThread = async api => (await api.get('/chat-threads')).items.find(one => one.patient_id === OMAR);

async function heldSession(api) {
  const { items } = await api.get('/sessions', { limit: 200 });
  return items.find(one => one.status === 'completed' && one.patient_id === OMAR);
}

const nextSession = async api => api.post('/demo/sessions', { provider_id: (await api.get('/me')).id });

const tab = (screen, shows) => ({ screen: 'Home', params: () => ({ screen }), shows });

export const VISITS = {
  nobody: [{ screen: 'SignIn' }, { screen: 'SignUp' }, { screen: 'ResetPassword' }],
  'maha@example.com': [{ screen: 'LicenceStatus', shows: 'SA-420936' }, { screen: 'LicenceForm' }],
  'rana@example.com': [
    { screen: 'LicenceQueue', shows: 'Maha' },
    {
      screen: 'LicenceReview',
      params: async api => ({ licence: await first(api, '/review/licences') }),
      shows: 'SA-420936',
    },
  ],
  'layla@example.com': [
    tab('Today', 'Omar'),
    tab('Schedule'),
    tab('Chats', 'Omar'),
    tab('Patients', 'Sarah Whitfield'),
    tab('Finances', 'SAR'),
    { screen: 'Session', params: async api => ({ sessionId: (await heldSession(api)).id }), shows: 'Omar' },
    { screen: 'Call', params: async api => ({ sessionId: (await nextSession(api)).id }), shows: 'Omar' },
    {
      screen: 'Notes',
      params: async api => ({ sessionId: (await heldSession(api)).id, patientId: OMAR, patientName: 'Omar' }),
      shows: 'Omar',
    },
    { screen: 'Chat', params: async api => ({ threadId: (await omarsThread(api)).id }), shows: 'Omar' },
    { screen: 'Patient', params: () => ({ patientId: OMAR }), shows: 'Penicillin' },
    { screen: 'PlanEditor', params: () => ({ patientId: OMAR, afresh: true }) },
    { screen: 'PrescriptionEditor', params: () => ({ patientId: OMAR }), shows: 'Penicillin' },
    {
      screen: 'Prescription',
      params: async api => ({ prescriptionId: (await omarsPrescription(api)).id }),
      shows: 'Sertraline',
    },
    { screen: 'Document', params: async api => ({ path: (await api.get('/me')).licence_doc_path }) },
    { screen: 'RequestPayout', params: () => ({ currency: 'SAR' }), shows: 'SAR' },
    { screen: 'BankAccount', shows: 'Layla' },
    { screen: 'Team', shows: 'يوسف' },
    {
      screen: 'Referral',
      params: async api => ({
        colleague: (await api.get('/providers')).items.find(one => one.specialty === 'psychologist'),
      }),
      shows: 'يوسف',
    },
    { screen: 'Settings', shows: 'layla@example.com' },
    { screen: 'DataDeletion' },
  ],
};

/** A suspended provider gets these Home tabs as screens of their own. */
export const WHILE_SUSPENDED = [
  { screen: 'LicenceStatus' },
  { screen: 'Patients', shows: 'Sarah Whitfield' },
  { screen: 'Finances', shows: 'SAR' },
];
