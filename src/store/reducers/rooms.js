import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'rooms', initialState: {}, reducers: {} });
