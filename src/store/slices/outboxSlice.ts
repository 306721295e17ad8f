import { createSlice } from '@reduxjs/toolkit';

export const outboxSlice = createSlice({ name: 'outbox', initialState: {}, reducers: {} });
