import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'transfers', initialState: {}, reducers: {} });
