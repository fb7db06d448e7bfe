import { createSlice } from '@reduxjs/toolkit';

import { DEFAULT_SETTINGS } from '~/services/settings/createSettings';

/** A mirror of the settings service. Change a value with `services.settings.update`. */
const settingsSlice = createSlice({
    name: 'settings',
    initialState: DEFAULT_SETTINGS,
    reducers: {
        settingsChanged: (state, { payload }) => payload,
    },
    selectors: {
        selectSettings: state => state,
    },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
export default settingsSlice;
