import { useMemo, useState } from "react";

import { groupByKey, toggleItem } from "../../domain/collections";
import { useAppStore, useDevice, useServices } from "../../store/useAppStore";
import useForm from "../../store/useForm";
import { formatFullDate } from "../../utils/formatDate";
import ChoiceRow from "../ui/ChoiceRow";
import FormSheet from "../ui/FormSheet";
import ListCard from "../ui/ListCard";
import OptionRow from "../ui/OptionRow";
import Section from "../ui/Section";
import Text from "../ui/Text";

const DATA_CREDIT =
  "Holiday data adapted from date-holidays (github.com/commenthol/date-holidays), licensed under CC BY-SA 4.0 (creativecommons.org/licenses/by-sa/4.0).";

const REMOVAL_DIALOG = {
  title: "Remove public holidays?",
  message: "They are removed from this month on. Ended months stay as they are.",
};

const toOption = ({ code, name }) => ({ value: code, label: name });

function listRegionOptions({ regions, isRegionRequired }) {
  return [
    ...(isRegionRequired ? [] : [{ value: null, label: "Whole country" }]),
    ...regions.map(toOption),
  ];
}

export default function PublicHolidaysSheet({ onClose }) {
  const services = useServices();
  const { locale } = useDevice();
  const selection = useAppStore((state) => state.settings.publicHolidays);
  const [countries] = useState(services.listHolidayCountries);
  const form = useForm(() => ({
    countryCode: selection?.countryCode ?? locale.getCountryCode(),
    regionCode: selection?.regionCode ?? null,
    excludedKeys: selection?.excludedKeys ?? [],
  }));
  const { countryCode, regionCode, excludedKeys } = form.values;
  const country = countries.find(({ code }) => code === countryCode);
  const isChosen = country && (regionCode !== null || !country.isRegionRequired);
  const holidaysByKey = useMemo(
    () => groupByKey(services.previewPublicHolidays({ countryCode, regionCode }), ({ key }) => key),
    [services, countryCode, regionCode],
  );

  function selectCountry(code) {
    if (code !== countryCode)
      form.setFields({ countryCode: code, regionCode: null, excludedKeys: [] });
  }

  return (
    <FormSheet
      title="Public holidays"
      subtitle="Later years follow by themselves."
      form={form}
      onSave={services.savePublicHolidays}
      removal={
        selection && {
          label: "Remove",
          perform: services.removePublicHolidays,
          dialog: REMOVAL_DIALOG,
        }
      }
      onClose={onClose}
    >
      <Section error={form.errors.countryCode ?? form.errors.regionCode}>
        <ListCard>
          <OptionRow
            icon="earth"
            title="Country"
            placeholder="Choose a country"
            options={countries.map(toOption)}
            value={countryCode}
            onChange={selectCountry}
          />
          {country?.regions.length > 0 && (
            <OptionRow
              icon="map"
              title="Region"
              placeholder="Choose a region"
              options={listRegionOptions(country)}
              value={regionCode}
              onChange={(code) => form.setFields({ regionCode: code })}
            />
          )}
        </ListCard>
      </Section>
      {isChosen && holidaysByKey.size > 0 && (
        <Section label="Untick days your company works">
          <ListCard>
            {[...holidaysByKey].map(([key, holidays]) => (
              <ChoiceRow
                key={key}
                role="checkbox"
                title={holidays[0].name}
                subtitle={holidays
                  .map(({ date }) => formatFullDate(date).replaceAll(" ", "\u00A0"))
                  .join(", ")}
                isChecked={!excludedKeys.includes(key)}
                onPress={() => form.setFields({ excludedKeys: toggleItem(excludedKeys, key) })}
              />
            ))}
          </ListCard>
        </Section>
      )}
      <Text variant="caption" color="textMuted">
        {DATA_CREDIT}
      </Text>
    </FormSheet>
  );
}
