import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { getPermissionStatus, type PermissionService } from "@/src/services/permission";

export const deviceMicrophone: PermissionService = {
	getPermission: async () => getPermissionStatus(await getRecordingPermissionsAsync()),
	requestPermission: async () => getPermissionStatus(await requestRecordingPermissionsAsync()),
};
