import { View } from "react-native";
import { Card } from "../../../components/Card";
import { Skeleton } from "../../../components/Skeleton";

function Placeholder({ className }: { className: string }) {
  return <View className={`rounded-full bg-track opacity-60 ${className}`} />;
}

/** The layout of a FeedRideCard: owner, route, three metrics and the volt button. */
export function FeedCardSkeleton() {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Placeholder className="h-10 w-10" />
        <View className="gap-2">
          <Placeholder className="h-3.5 w-24" />
          <Placeholder className="h-2.5 w-40" />
        </View>
      </View>
      <Skeleton heights={[120]} />
      <View className="flex-row gap-8 py-2">
        <Placeholder className="h-7 flex-1" />
        <Placeholder className="h-7 flex-1" />
        <Placeholder className="h-7 flex-1" />
      </View>
      <Placeholder className="h-11 w-20" />
    </Card>
  );
}
