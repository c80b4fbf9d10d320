import { api } from '../client';

/** Gives `{token, ice_servers, ice_transport_policy}`. */
export const fetchRoomPass = sessionId => api.post(`/sessions/${sessionId}/call-token`);
