import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'conversations', initialState: {}, reducers: {} });
