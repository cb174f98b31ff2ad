import { AppText } from "../../../components/AppText";
import { splitMarkup } from "../core/activityMessages";

export function Sentence({ markup }: { markup: string }) {
  return (
    <AppText>
      {splitMarkup(markup).map((text, index) =>
        index % 2 === 0 ? (
          text
        ) : (
          <AppText key={index} variant="strong">
            {text}
          </AppText>
        ),
      )}
    </AppText>
  );
}
