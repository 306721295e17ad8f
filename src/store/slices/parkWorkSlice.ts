import { createSlice } from '@reduxjs/toolkit';

export const parkWorkSlice = createSlice({ name: 'parkWork', initialState: {}, reducers: {} });
