import { View } from "react-native";
import { Avatar } from "../../../components/Avatar";

const MAX_AVATAR_COUNT = 2;

/** The overlapping avatars of the first handles. */
export function GiverAvatars({ handles }: { handles: string[] }) {
  if (handles.length === 0) return null;
  return (
    <View className="flex-row pl-2">
      {handles.slice(0, MAX_AVATAR_COUNT).map((handle) => (
        <View key={handle} className="-ml-2 rounded-full bg-surface p-0.5">
          <Avatar handle={handle} size={24} />
        </View>
      ))}
    </View>
  );
}
