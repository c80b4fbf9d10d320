import { randomUUID } from 'node:crypto';

/** Books a new patient with `provider`, and gives their thread with the patient's side of it. */
export async function startChat(clinic, provider, { patient: details, inMinutes } = {}) {
  const patient = await clinic.patient(details);
  await clinic.book(provider, { patient, inMinutes });
  const [thread] = (await provider.get(`/chat-threads?patient_id=${patient.id}`)).items;
  const pair = { provider_id: provider.id, patient_id: patient.id };

  async function messages(cursor) {
    const query = new URLSearchParams({ limit: 200, ...(cursor && { cursor }) });
    const page = await clinic.patientApp.get(`/patient-service/patients/${patient.id}/messages?${query}`);
    return page.next_cursor ? [...page.items, ...(await messages(page.next_cursor))] : page.items;
  }

  return {
    id: thread.id,
    patient,
    pair,
    messages,
    bodies: async () => (await messages()).map(message => message.body),
    progress: () => provider.get(`/chat-threads/${thread.id}`),
    patientSays: (body, fields) =>
      clinic.patientApp.post('/patient-service/messages', { id: randomUUID(), ...pair, body, ...fields }),
    patientReads: fields => clinic.patientApp.post('/patient-service/messages/read', { ...pair, ...fields }),
    /** The provider's `message.send` frame. */
    frame: (body, fields) => ({
      type: 'message.send',
      id: randomUUID(),
      thread_id: thread.id,
      body,
      ...fields,
    }),
  };
}

/** Sends a frame and gives the message of its receipt. */
export async function deliver(socket, frame) {
  socket.send(frame);
  return (await socket.next('message.new', ({ message }) => message.id === frame.id)).message;
}

/** Sends a frame and gives the code that it is refused with. */
export async function refusalOf(socket, frame) {
  socket.send(frame);
  return (await socket.next('error', error => error.id === frame.id)).code;
}
