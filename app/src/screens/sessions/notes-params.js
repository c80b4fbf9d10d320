export const notesParamsOf = session => ({
  sessionId: session.id,
  patientId: session.patient_id,
  patientName: session.patient_name,
});
