import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'timeline', initialState: {}, reducers: {} });
