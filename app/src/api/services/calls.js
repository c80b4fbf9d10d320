import { api } from '../client';

export const fetchRoomToken = async sessionId => (await api.post(`/sessions/${sessionId}/call-token`)).token;
