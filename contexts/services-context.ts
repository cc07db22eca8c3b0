import { type ComponentType, createContext } from "react";
import type { Services } from "@/src/services/services";
import { useRequiredContext } from "./use-required-context";

export type DateTimePickerProps = {
	value: Date;
	minimumDate: Date;
	maximumDate: Date;
	onChange: (value: Date) => void;
};

export type AppServices = Services & { DateTimePicker: ComponentType<DateTimePickerProps> };

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
	return useRequiredContext(ServicesContext);
}
